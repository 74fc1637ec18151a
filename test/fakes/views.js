import { useImperativeHandle } from 'react';
import { Pressable, TextInput, View } from 'react-native';

/** A test picks a day by changing this input's text. */
export function FakeDayPicker({ onClose }) {
  return <TextInput aria-label="Day picker" onChangeText={onClose} />;
}

export function FakePinMap({ pins, onPressPin }) {
  return (
    <View aria-label="Map">
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={`Pin ${pin.title}`}
          onPress={() => onPressPin(pin.id)}
        />
      ))}
    </View>
  );
}

export function fakeViewfinder(readText) {
  return function FakeViewfinder({ ref, torch }) {
    useImperativeHandle(ref, () => ({ readText }));
    return <View aria-label={torch ? 'Viewfinder with torch' : 'Viewfinder'} />;
  };
}
