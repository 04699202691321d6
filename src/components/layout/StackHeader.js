import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from './Row';

/** `title` is text or an element. An editor shows Close where other screens show Back. */
export function StackHeader({ title, isEditor, action }) {
  const navigation = useNavigation();
  return (
    <Row gap={spacing.xs} style={styles.header}>
      <IconButton
        icon={isEditor ? 'close' : 'chevron-left'}
        label={isEditor ? 'Close' : 'Back'}
        color={colors.text}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText variant="rowTitle" role="heading" isCentered isCompact>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm },
  title: { flex: 1, alignItems: 'center' },
  action: { minWidth: TOUCH_TARGET_SIZE },
});
