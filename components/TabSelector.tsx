import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

type TabSelectorProps<Value> = {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function TabSelector<Value extends string>({
  tabs,
  value,
  onChange,
}: TabSelectorProps<Value>) {
  return (
    <View className="border-b border-divider">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" className="flex-row gap-5">
          {tabs.map((tab) => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                className={`min-h-touch min-w-touch items-center justify-center border-b-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
              >
                <Text weight="semibold" color={isSelected ? 'foreground' : 'foreground-subtle'}>
                  {tab.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
