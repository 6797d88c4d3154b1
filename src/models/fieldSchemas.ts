import { z } from 'zod';

const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 5_000;

export const idSchema = z.string().min(1);

export const timestampSchema = z.iso.datetime();

export const optionalNameSchema = z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const nameSchema = optionalNameSchema.min(1, 'Enter a name');

export const notesSchema = z.string().trim().max(MAX_NOTES_LENGTH, 'Use 5,000 characters or fewer');

/** A bare file name, so that it cannot resolve outside the photo directory. */
export const photoFileNameSchema = z.string().regex(/^[\w-]{1,100}\.jpg$/);
