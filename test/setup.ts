import AsyncStorage from "@react-native-async-storage/async-storage";

import "@/i18n";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The automatic mock of expo-network returns no subscription, and its state cannot be changed.
jest.mock("expo-network", () => jest.requireActual("./mockNetwork"));

// The automatic mock of expo-crypto returns the same digest for every input, and no ids.
jest.mock("expo-crypto", () => jest.requireActual("./mockCrypto"));

// Without native measurements, the real provider renders no children.
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Gesture Handler asks for the UI runtime when it is imported, which can precede expo-router's own mock.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock("zustand", () => jest.requireActual("./resettableZustand"));

// Node's FormData accepts other values than the one on phones.
globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;

beforeEach(async () => {
  jest.requireMock("zustand").resetStores();
  jest.requireMock("expo-network").setNetworkConnected(true);
  await AsyncStorage.clear();
});
