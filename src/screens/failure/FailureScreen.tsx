import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {paletteStyles} from '../../context/LookContext';
import {OpenFailure} from '../../utils/openFailure';
import {Refusal} from '../../utils/refusal';

interface Props {
  error: unknown;
  /** What to call the error, unless it is an `OpenFailure` with its own reason. */
  fault: 'crash' | 'unreadable';
  onRetry: () => void;
}

export function FailureScreen({error, fault, onRetry}: Props): ReactElement {
  const styles = useStyles();
  const {common} = useText();
  const isExpected = error instanceof OpenFailure;
  const hasDetail =
    error instanceof Error && !isExpected && !(error instanceof Refusal);
  const {title, message} = common.failures[isExpected ? error.reason : fault];
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <Icon
            size="hero"
            name={isExpected ? 'info-outline' : 'error-outline'}
            ink={isExpected ? 'blue' : 'red'}
          />
          <AppText size="title" bold role="heading">
            {title}
          </AppText>
          <AppText>{message}</AppText>
          {hasDetail && (
            <AppText size="caption" ink="secondary" selectable>
              {error.message}
            </AppText>
          )}
          <Button label={common.retry} onPress={onRetry} />
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = paletteStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACE.lg},
  card: {gap: SPACE.lg, padding: SPACE.xl},
}));
