import '../fakes/native/maps';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { PinMap } from '../../src/device/native/PinMap';

const Stack = createNativeStackNavigator();
const PIN = { id: '1', title: 'Motos La 70', lat: 6.25, lon: -75.58 };

const MapScreen = () => <PinMap pins={[PIN]} center={PIN} />;
const OtherScreen = () => null;

function mapsMountedIn(...names) {
  render(
    <NavigationContainer
      initialState={{ routes: names.map(name => ({ name })) }}
    >
      <Stack.Navigator>
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Other" component={OtherScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return screen.UNSAFE_queryAllByType(MapView);
}

test('a map in front is mounted', () => {
  expect(mapsMountedIn('Map')).toHaveLength(1);
});

test('a covered map is not mounted, so that it starts afresh on coming back', () => {
  expect(mapsMountedIn('Map', 'Other')).toHaveLength(0);
});
