import { type ReactElement, useDeferredValue } from 'react';
import type { FillingImageProps } from './FillingImage';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** The browser caches for itself, and a bare element is far cheaper to draw than expo-image's. */
export function FillingImage({
  source: { uri },
  label,
  fit,
}: FillingImageProps): ReactElement | null {
  // A recycled row drops its last picture at once, and asks for the next after its words are painted.
  if (useDeferredValue(uri) !== uri) return null;
  return (
    <img
      src={uri}
      alt={label}
      loading="lazy"
      decoding="async"
      style={{ ...FILL, objectFit: fit }}
    />
  );
}
