export class PhotoAccessDenied extends Error {}

/** The chosen file is damaged, or is no picture that this device can open. */
export class PhotoUnreadable extends Error {}
