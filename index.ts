import 'expo';
import './src/platform/text-decoder';
import 'expo-router/entry';
