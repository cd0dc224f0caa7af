import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the snapshot, redraws the widgets and passes it to the watch. */
  publish(snapshot: string): Promise<void>;
  /** The ticks that a watch still holds, each as JSON. */
  pendingTicks(): Promise<string[]>;
}

export default TurboModuleRegistry.get<Spec>('Companion');
