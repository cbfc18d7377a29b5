import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import { WEB_APP_URL } from '@/constants/configuration';
import { RADIUS, SPACE } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';
import { Button } from './Button';
import { Notice } from './Notice';
import { Title } from './Title';

interface Props {
  code: string;
  schoolName: string;
}

/** The three ways to pass an invite on: to read out, to scan and to send. */
export function InviteCode({ code, schoolName }: Props): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const link = `${WEB_APP_URL}/join?code=${code}`;
  const handOver = useMutation({
    mutationFn: (what: 'link' | 'code') =>
      what === 'link'
        ? device.shareLink(
            link,
            t('staff.invite.message', { schoolName, code })
          )
        : device.copy(code),
  });
  return (
    <View style={styles.invite}>
      <Title
        selectable
        variant="headlineMedium"
        style={styles.code}
      >{`${code.slice(0, 4)}-${code.slice(4)}`}</Title>
      <View
        accessible
        role="img"
        aria-label={t('staff.invite.qr')}
        style={styles.qr}
      >
        <QRCode value={link} size={176} quietZone={24} />
      </View>
      <View style={styles.actions}>
        <Button
          icon="share-variant"
          onPress={() => handOver.mutate('link')}
          style={styles.action}
        >
          {t('staff.invite.share')}
        </Button>
        <Button
          mode="outlined"
          icon="content-copy"
          onPress={() => handOver.mutate('code')}
          style={styles.action}
        >
          {t('staff.invite.copy')}
        </Button>
      </View>
      {handOver.data === 'copied' && (
        <Notice tone="success">
          {t(`staff.invite.copied.${handOver.variables}`)}
        </Notice>
      )}
      {handOver.isError && (
        <>
          <Notice tone="warning">{t('staff.invite.copyByHand')}</Notice>
          <Text selectable>{link}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  invite: { gap: SPACE.md },
  code: { textAlign: 'center', letterSpacing: 3 },
  qr: { alignSelf: 'center', borderRadius: RADIUS, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
});
