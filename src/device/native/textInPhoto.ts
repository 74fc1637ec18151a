import TextRecognition from '@react-native-ml-kit/text-recognition';
import { NativeModules, Platform } from 'react-native';

/** Read on the phone, by Apple's Vision or Google's ML Kit, so it works offline. */
export async function textInPhoto(path: string): Promise<string> {
  if (Platform.OS === 'ios') {
    return NativeModules.GuayaTextReader.read(path);
  }
  const { text } = await TextRecognition.recognize(`file://${path}`);
  return text;
}
