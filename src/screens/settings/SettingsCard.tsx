import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {SPACE} from '../../constants/layout';

interface Props extends PropsWithChildren {
  title: string;
}

/** Each child is a row, under a dividing line. */
export function SettingsCard({title, children}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText bold role="heading" style={styles.title}>
        {title}
      </AppText>
      {Children.map(
        children,
        row =>
          row && (
            <>
              <Divider />
              {row}
            </>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
  title: {paddingVertical: SPACE.md},
});
