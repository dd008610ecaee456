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
        className="-mx-2.5"
      >
        <View role="tablist" className="flex-row">
          {tabs.map((tab) => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                className="min-w-touch items-center px-2.5"
              >
                <View
                  className={`min-h-touch justify-center border-b-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
                >
                  <Text weight="semibold" color={isSelected ? 'foreground' : 'foreground-subtle'}>
                    {tab.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
