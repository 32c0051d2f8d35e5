import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import ToastContainer from 'react-native-toast-notifications';
import { palette, radii, space } from '@/constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const GLYPHS = { done: CircleCheck, danger: CircleAlert, soft: Info };
const ABOVE_TAB_BAR = 88;
const SLIDE_MS = 120;

interface ToastOptions {
  tone?: keyof typeof GLYPHS;
  onUndo?: () => void;
}

// A phone's sheet covers the app's own host, so it brings another.
const hosts = new Set<ToastContainer>();

let reducesMotion = false;
void AccessibilityInfo.isReduceMotionEnabled().then((reduces) => (reducesMotion = reduces));
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduces) => (reducesMotion = reduces));

function addHost(host: ToastContainer): () => void {
  hosts.add(host);
  return () => void hosts.delete(host);
}

/** Not `hideAll`: when its fade ends it writes back an old list, which can drop the next toast. */
function clearToasts(): void {
  hosts.forEach((host) => host.setState({ toasts: [] }));
}

function ToastBody({
  message,
  tone = 'done',
  onUndo,
}: ToastOptions & { message: string }): ReactElement {
  const { t } = useTranslation();
  function undo(): void {
    clearToasts();
    onUndo?.();
  }

  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} gap={10} style={styles.toast}>
      <Icon glyph={GLYPHS[tone]} tone={tone} />
      <Text style={styles.message}>{message}</Text>
      {onUndo && <Button kind="quiet" compact label={t('common.undo')} onPress={undo} />}
    </Row>
  );
}

/** One toast at a time. An error or an Undo stays longer. */
export function showToast(message: string, options: ToastOptions = {}): void {
  clearToasts();
  const duration = options.onUndo || options.tone === 'danger' ? 6000 : 2500;
  const timing = { duration, animationDuration: reducesMotion ? 0 : SLIDE_MS };
  hosts.forEach((host) => host.show(<ToastBody message={message} {...options} />, timing));
}

export function ToastHost(): ReactElement {
  return (
    <ToastContainer
      ref={addHost}
      offset={ABOVE_TAB_BAR}
      renderToast={({ message }) => <>{message}</>}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    marginHorizontal: space.gutter,
    paddingLeft: space.card,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.inset,
  },
  message: { flexShrink: 1, paddingVertical: space.gap, paddingRight: space.card },
});
