import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../constants/layout';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';

interface Props extends PropsWithChildren {
  icon: IconName;
  message: string;
  action?: {label: string; onPress: () => void};
}

export function EmptyState({
  icon,
  message,
  action,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size="hero" />
      <AppText style={styles.message}>{message}</AppText>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACE.lg,
    margin: SPACE.md,
    padding: SPACE.xl,
  },
  message: {textAlign: 'center', maxWidth: '100%'},
  action: {maxWidth: '100%'},
});
