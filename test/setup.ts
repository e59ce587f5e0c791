import AsyncStorage from "@react-native-async-storage/async-storage";

import "@/i18n";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The automatic mock of expo-network returns no subscription, which crashes its hook.
jest.mock("expo-network", () => jest.requireActual("./mockNetwork"));

// The automatic mock of expo-crypto returns the same digest for every input, and no ids.
jest.mock("expo-crypto", () => jest.requireActual("./mockCrypto"));

jest.mock("zustand", () => jest.requireActual("./resettableZustand"));

beforeEach(async () => {
  jest.requireMock("zustand").resetStores();
  jest.requireMock("expo-network").setNetworkConnected(true);
  await AsyncStorage.clear();
});
