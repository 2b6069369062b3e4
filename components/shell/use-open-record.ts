import { useNavigation } from 'expo-router';
import { Keyboard } from 'react-native';

import type { EntryType } from '~/models/records';
import { usePreloadRecordScreen } from '~/providers/screen-queries';

import { getClientPath, getEntryPath, navigateTo } from './routes';

/** Returns a function that opens a client's file or an entry, with its data already read. */
export function useOpenRecord() {
  const preloadRecordScreen = usePreloadRecordScreen();
  const navigation = useNavigation();
  return function openRecord(record: {
    type: 'client' | EntryType;
    id: string;
    clientId: string | null;
  }): void {
    const path = record.type === 'client' ? getClientPath(record.id) : getEntryPath(record);
    Keyboard.dismiss();
    void preloadRecordScreen(record).then(() => navigation.isFocused() && navigateTo(path));
  };
}
