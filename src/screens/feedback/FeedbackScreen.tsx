import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TextField } from '../../components/ui/TextField';
import { FEEDBACK_CATEGORIES, MAX_MESSAGE_LENGTH } from '../../services/feedback/feedbackSchemas';
import { formatInteger } from '../../services/formatting/formatNumber';
import { SPACING } from '../../styles/tokens';
import { CATEGORY_OPTIONS } from './categoryOptions';
import { FeedbackHistory } from './FeedbackHistory';
import { useFeedbackForm } from './useFeedbackForm';

export function FeedbackScreen(): ReactElement {
  const { control, isSubmitting, submitForm } = useFeedbackForm();
  const { value: selectedCategory, onChange: selectCategory } = useController({
    control,
    name: 'category',
  }).field;
  return (
    <Screen
      header={<ScreenHeader title="Feedback" />}
      footer={<Button label="Send" icon={Send} isBusy={isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        <View role="radiogroup" aria-label="Category" style={styles.categories}>
          {FEEDBACK_CATEGORIES.map((category) => (
            <Pill
              key={category}
              text={CATEGORY_OPTIONS[category].label}
              icon={CATEGORY_OPTIONS[category].icon}
              isSelected={category === selectedCategory}
              onPress={() => selectCategory(category)}
            />
          ))}
        </View>
        <Card>
          <Controller
            control={control}
            name="message"
            render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
              <TextField
                ref={ref}
                multiline
                label="Message"
                placeholder={CATEGORY_OPTIONS[selectedCategory].prompt}
                hint={`${formatInteger(value.trim().length)} / ${formatInteger(MAX_MESSAGE_LENGTH)}`}
                error={fieldState.error?.message}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
              />
            )}
          />
          <AppText preset="caption" color="textSecondary">
            Messages are anonymous. For a reply, include a way to reach you. In an emergency, call
            911.
          </AppText>
        </Card>
        <FeedbackHistory />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
