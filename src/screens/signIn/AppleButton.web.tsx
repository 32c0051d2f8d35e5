/** Apple sign-in is offered in the iOS app only. */
export function AppleButton(): null {
  return null;
}
