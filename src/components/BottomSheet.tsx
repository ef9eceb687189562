import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBlockTouches } from '@/hooks/useBlockTouches';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { MODAL_MAX_HEIGHT_RATIO, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Deferred } from './Deferred';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface BottomSheetProps {
  title: string;
  isVisible: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({
  title,
  isVisible,
  onDismiss,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MODAL_MAX_HEIGHT_RATIO;
  const blockTouches = useBlockTouches();

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      blockTouches();
      return blockTouches;
    }
  }, [isVisible, blockTouches]);

  return (
    <Deferred>
      <Portal>
        <Modal
          visible={isVisible}
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Dismiss"
          style={styles.wrapper}
          contentContainerStyle={styles.sheet}
        >
          <View role="dialog" aria-label={title} style={{ maxHeight }}>
            <Row style={styles.header}>
              <Fill>
                <AppText variant="titleLarge" role="heading">
                  {title}
                </AppText>
              </Fill>
              <IconButton
                icon="close"
                label="Cancel"
                color="onSurfaceVariant"
                onPress={onDismiss}
              />
            </Row>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}
            >
              {children}
            </ScrollView>
          </View>
        </Modal>
      </Portal>
    </Deferred>
  );
}

interface SheetOptionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  /** Omit it for an action, which has no selected state. */
  isSelected?: boolean;
  onPress: () => void;
}

export function SheetOption({
  icon,
  tone,
  title,
  subtitle,
  isSelected,
  onPress,
}: SheetOptionProps): ReactNode {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  return (
    <Touchable
      role={isAction ? 'button' : 'radio'}
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <ListRow
        leading={<Avatar icon={icon} tone={tone} size={46} />}
        title={title}
        subtitle={subtitle}
        trailing={
          isAction ? (
            <Icon name="chevron-right" />
          ) : (
            isSelected && <Icon name="check-circle" color="primary" />
          )
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: 20, paddingRight: 10, paddingTop: 14, paddingBottom: 4 },
  option: { paddingHorizontal: 20, paddingVertical: 4 },
}));
