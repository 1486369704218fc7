import type { User } from '@/domain/entities';
import { isAdmin, isCompanyMember } from '@/domain/permissions';
import { AccountScreen } from '@/screens/People/AccountScreen';
import { MembersScreen } from '@/screens/People/MembersScreen';
import { PartnerDetailScreen } from '@/screens/People/PartnerDetailScreen';
import { PartnersScreen } from '@/screens/People/PartnersScreen';

import { Stack } from '../stack';
import { renderOneTimeCodeRoutes } from './authRoutes';

export type PeopleParamList = {
  Account: undefined;
  Members: undefined;
  Partners: undefined;
  PartnerDetail: { companyId: string };
};

export function renderPeopleRoutes(user: User) {
  return (
    <Stack.Group>
      <Stack.Screen name="Account" component={AccountScreen} />
      {isAdmin(user) && <Stack.Screen name="Members" component={MembersScreen} />}
      {isCompanyMember(user) && (
        <>
          <Stack.Screen name="Partners" component={PartnersScreen} />
          <Stack.Screen name="PartnerDetail" component={PartnerDetailScreen} />
        </>
      )}
      {renderOneTimeCodeRoutes()}
    </Stack.Group>
  );
}
