import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText, IconButton, UserAvatar } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileHeader({ account }: { account: Schemas['Account'] }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View style={styles.header}>
      <UserAvatar user={account} size={48} />
      <View style={styles.text}>
        <AppText variant="titleLarge" numberOfLines={2}>
          {account.displayName}
        </AppText>
        <AppText variant="labelLarge" color="foregroundMedium">
          {account.email ?? 'No email'}
        </AppText>
      </View>
      <IconButton
        icon={Pencil}
        size={18}
        accessibilityLabel="Edit name"
        onPress={requireOnline(() => setIsEditing(true))}
      />
      {isEditing && (
        <DisplayNameSheet displayName={account.displayName} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 4 },
  text: { flex: 1 },
});
