import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, palette, space, textGrowth, WIDE_COLUMN_WIDTH } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { layOutAhead } from './layOutAhead';
import { ScreenFocus } from './ScreenFocus';
import { Text } from './Text';

/** Back where the member came from, or to `fallback` after a reload or a deep link. */
export function goBack(fallback = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

interface Props {
  title?: string;
  overline?: string;
  /** A tab has a large title and no back button, and the tab bar keeps it off the home bar. */
  tab?: boolean;
  /** Where Back leads when there is no history. Without it there is no back button. */
  backTo?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in place under the header. */
  pinned?: ReactNode;
  /** Stays in place at the bottom: the screen's main action. */
  footer?: ReactNode;
  /** False when the child scrolls itself, as a list does; give that `listPadding`. */
  scroll?: boolean;
  /** Nothing in the content takes the focus, so the keyboard needs a stop there to scroll it. */
  textOnly?: boolean;
  /** May use the width of a desktop browser. */
  wide?: boolean;
  children: ReactNode;
}

export const listPadding = { paddingHorizontal: space.gutter, paddingBottom: space.wide };

export function Screen({
  title,
  overline,
  tab,
  backTo,
  actions,
  pinned,
  footer,
  scroll = true,
  textOnly,
  wide,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const main = useRef<View>(null);
  const column = [styles.column, { maxWidth: wide ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH }];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        ref={main}
        role="main"
        style={[styles.fill, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
      >
        {(title !== undefined || backTo !== undefined) && (
          <Row gap={space.tight} style={[column, styles.header, tab && styles.tabHeader]}>
            {backTo !== undefined && (
              <IconButton
                glyph={ChevronLeft}
                label={t('common.back')}
                onPress={() => goBack(backTo)}
                style={styles.back}
              />
            )}
            <Column grow gap={2} ref={tab ? layOutAhead : undefined}>
              {!!overline && (
                <Text variant="label" tone="soft" maxFontSizeMultiplier={textGrowth.control}>
                  {overline}
                </Text>
              )}
              {!!title && (
                <Text
                  role="heading"
                  variant={tab ? 'title' : 'section'}
                  numberOfLines={2}
                  maxFontSizeMultiplier={tab ? 1.15 : textGrowth.control}
                >
                  {title}
                </Text>
              )}
            </Column>
            {actions}
          </Row>
        )}
        {!!pinned && <Column style={[column, styles.pinned]}>{pinned}</Column>}
        {scroll ? (
          <ScrollView
            tabIndex={textOnly ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {!!footer && (
          <View style={styles.footer}>
            <Column style={[column, styles.footerContent]}>{footer}</Column>
          </View>
        )}
      </View>
      <ScreenFocus screen={main} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    minHeight: 56,
    paddingTop: space.tight,
    paddingBottom: space.tight,
    paddingLeft: space.gutter,
    paddingRight: space.small,
  },
  tabHeader: { paddingTop: space.gap, paddingBottom: space.small },
  back: { marginLeft: -space.gap },
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.small },
  content: { ...listPadding, flexGrow: 1, gap: space.gap, paddingTop: space.tight },
  footer: { borderTopWidth: 1, borderTopColor: palette.line },
  footerContent: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
});
