import { z } from 'zod';

import { MAX_AMOUNT, MAX_APR_PCT, MAX_NAME_LENGTH, MAX_TERM_MONTHS } from './limits';

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const amountSchema = z.number().min(0).max(MAX_AMOUNT);
export const aprSchema = z.number().min(0).max(MAX_APR_PCT);
export const termSchema = z.int().min(1).max(MAX_TERM_MONTHS);
export const daySchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timestampSchema = z.iso.datetime({ offset: true });
