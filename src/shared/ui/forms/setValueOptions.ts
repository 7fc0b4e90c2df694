import type { SetValueConfig } from 'react-hook-form';

/** Makes `setValue` behave as if the user had typed the value. */
export const USER_EDIT: SetValueConfig = { shouldDirty: true, shouldValidate: true };
