export type PhotoProblem = 'badImage' | 'tooLarge' | 'cameraDenied';

export class PhotoFailure extends Error {
  override readonly name = 'PhotoFailure';
  readonly reason: PhotoProblem;

  constructor(reason: PhotoProblem) {
    super(reason);
    this.reason = reason;
  }
}
