import {fireEvent, render, screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {LookProvider} from '../context/LookContext';
import {TextEntry} from './TextEntry';

test('what was typed outlasts a switch to dark mode', () => {
  const field = () => (
    <LookProvider>
      <TextEntry testID="name" initialText="두부" />
    </LookProvider>
  );
  render(field());
  fireEvent.changeText(screen.getByTestId('name'), '순두부');
  expect(screen.getByTestId('name')).toHaveProp('defaultValue', '두부');

  jest.mocked(useColorScheme).mockReturnValue('dark');
  screen.rerender(field());
  expect(screen.getByTestId('name')).toHaveProp('defaultValue', '순두부');
});
