import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { t } from '@/i18n';
import type { ScreenFocusProps } from './ScreenFocus';

const MODAL = '[aria-modal]';

function namePageAfter(screen: HTMLElement): void {
  const heading = screen.querySelector('h1')?.textContent;
  const title = [heading, t('common.appName')].filter(Boolean).join(' · ');
  if (document.title !== title) document.title = title;
}

function enter(screen: HTMLElement, leftFrom: HTMLElement | null): void {
  if (screen.contains(document.activeElement) || document.querySelector(MODAL)) return;
  leftFrom?.focus({ preventScroll: true });
  if (leftFrom === document.activeElement) return;
  const start = screen.querySelector('h1') ?? screen;
  start.tabIndex = -1;
  start.focus({ preventScroll: true });
}

/**
 * Does for the screen in front what a page load would: gives the page its title, and puts the
 * focus on its heading or, after Back, on the button that led away.
 */
export function ScreenFocus({ screen }: ScreenFocusProps): null {
  const isInFront = useIsFocused();
  const leftFrom = useRef<HTMLElement | null>(null);

  useEffect(() => {
    const element: unknown = screen.current;
    if (!isInFront || !(element instanceof HTMLElement)) return;
    const remember = ({ target }: FocusEvent): void => {
      if (!(target instanceof HTMLElement) || target.closest(MODAL)) return;
      // Never a text field, which would bring a phone's keyboard back up.
      leftFrom.current = element.contains(target) ? target.closest('button') : null;
    };
    const changes = new MutationObserver(() => namePageAfter(element));
    namePageAfter(element);
    changes.observe(element, { subtree: true, childList: true, characterData: true });
    document.addEventListener('focusin', remember);
    // Moving the focus forces a layout, so it waits until the screen has been painted.
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => enter(element, leftFrom.current));
    });
    return () => {
      changes.disconnect();
      document.removeEventListener('focusin', remember);
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [isInFront, screen]);
  return null;
}
