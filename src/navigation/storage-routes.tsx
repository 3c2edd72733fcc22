import { BundleImportScreen } from '@/screens/storage/BundleImportScreen';
import { DeleteAllDataScreen } from '@/screens/storage/DeleteAllDataScreen';
import { ExportScreen } from '@/screens/storage/ExportScreen';
import { StorageScreen } from '@/screens/storage/StorageScreen';
import { Stack } from './stack';

export const storageRoutes = (
  <Stack.Group>
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="BundleImport" component={BundleImportScreen} />
    <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
  </Stack.Group>
);
