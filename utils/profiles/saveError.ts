type SaveFailure = 'secureStoreUnavailable' | 'documentTooLarge';

/** Keeps no `cause`, because an error from the secure store could quote a password. */
export class ProfileSaveError extends Error {
  readonly failure: SaveFailure;

  constructor(failure: SaveFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

const ADVICE_BY_FAILURE: Record<SaveFailure, string> = {
  secureStoreUnavailable:
    'The phone’s secure storage is not available. Try again, or lock and unlock the phone first.',
  documentTooLarge: 'The profile list is full. Delete profiles that you no longer need.',
};

/** Returns the user's next step after any method of ProfileStore rejected with `error`. */
export function getSaveErrorAdvice(error: unknown): string {
  return error instanceof ProfileSaveError
    ? ADVICE_BY_FAILURE[error.failure]
    : 'Check that the phone has free storage space, then try again.';
}
