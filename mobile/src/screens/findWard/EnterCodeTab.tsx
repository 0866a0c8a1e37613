import { parseCodeInput } from '@prelude/domain/wards/wardLinks';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { CODE_LENGTH, CodeField } from '../../components/fields/CodeField';
import { Banner } from '../../components/states/Banner';
import type { FindWardScreenProps } from '../../navigation/routes';
import { WardPreviewByCode } from './WardPreviewCard';

const FALLBACK_MESSAGES = {
  location: 'Nearby needs permission to use your location.',
  camera: 'Scan QR needs permission to use the camera. Type the code that is printed under it.',
};

export function EnterCodeTab({ route }: FindWardScreenProps<'EnterCode'>) {
  const [code, setCode] = useState('');
  const unavailable = route.params?.unavailable;
  return (
    <>
      {unavailable && (
        <Banner
          tone="warning"
          icon="information-circle-outline"
          title="Location off – use code or QR"
          message={FALLBACK_MESSAGES[unavailable]}
        />
      )}
      <Card title="Ward code">
        <CodeField
          label="Ward code"
          hint="It’s on the poster in the foyer."
          value={code}
          parseText={parseCodeInput}
          onChangeText={setCode}
          autoCapitalize="characters"
          autoComplete="off"
        />
      </Card>
      {code.length === CODE_LENGTH && <WardPreviewByCode code={code} />}
    </>
  );
}
