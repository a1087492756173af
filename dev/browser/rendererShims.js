import assetRegistry from '@react-native/assets-registry/registry';
import { BackHandler, TextInput } from 'react-native';
import { getAssetByID, registerAsset } from 'react-native-web/dist/modules/AssetRegistry';

// Metro registers images with React Native's registry, and react-native-web reads its own.
Object.assign(assetRegistry, { getAssetByID, registerAsset });

// The bottom sheet calls this on blur; react-native-web has it under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });
