type Handler = () => boolean | null | undefined;

const handlers = new Set<Handler>();

/** The newest handler is asked first. False means that Android would leave the app. */
export function pressBackButton(): boolean {
  return [...handlers].reverse().some((handler) => handler());
}

export default {
  addEventListener(_event: string, handler: Handler) {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  },
};
