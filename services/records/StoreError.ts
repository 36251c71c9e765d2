// Something that the phone could not keep or read. Its message is fit to show.
import { ExplainedError } from '@/services/problems';

const messages = {
  invalid: "That couldn't be saved as it is.",
  unwritable: "That couldn't be saved. Your phone may be out of space. Free some up, then try again.",
  unreadable: "What is stored on this phone couldn't be read. Nothing has been changed.",
  keychain: "Your phone's secure storage didn't answer. Unlock your phone, then try again.",
  closed: "That couldn't be saved, because your account is no longer open on this phone.",
};

export class StoreError extends ExplainedError {
  override name = 'StoreError';
  readonly code: keyof typeof messages;
  /** The field at fault, for 'invalid'. */
  readonly field?: string;

  constructor(code: StoreError['code'], details: { message?: string; field?: string; cause?: unknown } = {}) {
    super(details.message ?? messages[code], { cause: details.cause });
    this.code = code;
    this.field = details.field;
  }
}

/** For `catch`: passes a device's own error on as one that can be shown. */
export const failAs =
  (code: StoreError['code']) =>
  (cause: unknown): never => {
    throw new StoreError(code, { cause });
  };
