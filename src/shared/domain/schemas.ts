import { z } from 'zod';

import { isValidAmount, isValidApr, isValidDueDay, isValidTerm, MAX_NAME_LENGTH } from './limits';

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const amountSchema = z.number().refine(isValidAmount);
export const aprSchema = z.number().refine(isValidApr);
export const termSchema = z.number().refine(isValidTerm);
export const dueDaySchema = z.number().refine(isValidDueDay);
export const daySchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timestampSchema = z.iso.datetime({ offset: true });
