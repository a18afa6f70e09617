import moment from 'moment';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {useText} from '../../context/LanguageContext';
import type {Instant} from '../../types/time';

export function SentTime({at}: {at: Instant}): ReactElement {
  const time = moment(at);
  return (
    <AppText size="caption" ink="secondary" style={styles.time}>
      {useText().chat.time(time.format('h:mm'), time.hour() >= 12)}
    </AppText>
  );
}

const styles = StyleSheet.create({time: {marginLeft: 'auto'}});
