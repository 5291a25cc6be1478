import {MailLimitError} from '../mail/limits.js';
import {summarise} from '../mail/summarise.js';

/** `{summary}` or `{refusal}`, because an error loses its class between threads. */
export const inspect = async raw => {
  try {
    return {summary: await summarise(raw)};
  } catch (error) {
    if (error instanceof MailLimitError) {
      return {refusal: error.message};
    }
    throw error;
  }
};
