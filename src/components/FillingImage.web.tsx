import type { ReactElement } from 'react';
import type { FillingImageProps } from './FillingImage';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** The browser caches for itself, and a bare element is far cheaper to draw than expo-image's. */
export function FillingImage({ source: { uri }, label, fit }: FillingImageProps): ReactElement {
  return (
    // The key keeps a recycled row from showing its last picture while the next one loads.
    <img
      key={uri}
      src={uri}
      alt={label}
      loading="lazy"
      decoding="async"
      style={{ ...FILL, objectFit: fit }}
    />
  );
}
