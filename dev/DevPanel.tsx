import { useState } from 'react';
import { Button, StyleSheet, View } from 'react-native';

interface DevPanelProps {
  actions: Record<string, () => void>;
}

/** A tab at the screen's edge that makes the stand-ins misbehave. */
export function DevPanel({ actions }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);

  function run(action: () => void) {
    setIsOpen(false);
    action();
  }

  return (
    <View nativeID="dev-panel" style={[styles.panel, !isOpen && styles.closed]}>
      <Button title="dev" color="dimgray" onPress={() => setIsOpen(!isOpen)} />
      {isOpen &&
        Object.entries(actions).map(([title, action]) => (
          <Button key={title} title={title} onPress={() => run(action)} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', right: 0, top: '45%', gap: 1, backgroundColor: 'white' },
  closed: { opacity: 0.4 },
});
