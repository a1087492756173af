import { z } from 'zod';

/** Every value is plain text. The template escapes it. */
export const mailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  code: z.string().optional(),
  details: z.array(z.object({ label: z.string(), value: z.string() })).optional(),
  footnote: z.string().optional(),
});

export type Mail = z.output<typeof mailSchema>;
