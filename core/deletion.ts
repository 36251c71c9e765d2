// The typed word that confirms deleting an account.
import { plainText } from './typedText';

/** Keyboards change its case, and add spaces and a full stop. Some people copy the quotation marks. */
export const confirmsDeletion = (typed: string) => /^["'“”‘’]?delete["'“”‘’]?\s*\.?$/i.test(plainText(typed));
