import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {QueryClientProvider} from '@tanstack/react-query';
import {useSettingsRead} from './hooks/useStartup';
import Root from './navigation/Root';
import DialogHost from './sections/DialogHost';
import Themed from './sections/Themed';
import ToastHost from './sections/ToastHost';
import {queryClient} from './services/Queries';

const App = () =>
  useSettingsRead() && (
    <QueryClientProvider client={queryClient}>
      <Themed>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Root />
          <ToastHost />
          <DialogHost />
        </SafeAreaProvider>
      </Themed>
    </QueryClientProvider>
  );

export default App;
