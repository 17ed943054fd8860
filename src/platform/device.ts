import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

export const deviceStore = AsyncStorage;
export const newId = (): string => randomUUID();
export const readClipboard = (): Promise<string> => getStringAsync();
export const writeClipboard = (text: string): Promise<boolean> => setStringAsync(text);
