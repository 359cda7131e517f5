import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, GUTTER, stylesHook, WIDTH } from '../../theme';
import { BannerHeight, useTopRoom } from '../ui/banner-height';
import { ContentWidth } from '../ui/content-width';

/** A page clear of the system bars and the keyboard. `footer` sticks to the bottom. */
export function Screen({ header, footer, wide, bleed, children }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const top = useTopRoom();
  const bannerHeight = useContext(BannerHeight);
  const maxWidth = wide ? WIDTH.wide : WIDTH.readable;
  const width = column(maxWidth);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bannerHeight}
      style={[
        styles.page,
        { paddingTop: bleed ? 0 : top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header && <View style={width}>{header}</View>}
      <ContentWidth.Provider value={maxWidth}>
        <View style={styles.body}>{children}</View>
      </ContentWidth.Provider>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[width, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = stylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },

  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  footerContent: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 8 },
}));
