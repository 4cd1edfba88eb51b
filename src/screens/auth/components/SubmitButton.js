import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { getErrorMessage } from '@/services/api/errors';

/** A form's main button, with the progress and the error of its `mutation`. */
export function SubmitButton({ mutation, ...props }) {
  return (
    <>
      {mutation.isError && <Notice message={getErrorMessage(mutation.error)} />}
      <Button isLoading={mutation.isPending} style={styles.button} {...props} />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.xs } });
