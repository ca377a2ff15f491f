import { Stack } from '../../navigation/stack';
import { AuditLogScreen } from './AuditLogScreen';
import { FailingDrawsScreen } from './FailingDrawsScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberListingsScreen } from './MemberListingsScreen';
import { MemberLookupScreen } from './MemberLookupScreen';
import { MemberOrdersScreen } from './MemberOrdersScreen';
import { MemberTransactionsScreen } from './MemberTransactionsScreen';
import { StaffHomeScreen } from './StaffHomeScreen';

export const staffRoutes = (
  <>
    <Stack.Screen name="StaffHome" component={StaffHomeScreen} />
    <Stack.Screen name="FailingDraws" component={FailingDrawsScreen} />
    <Stack.Screen name="MemberLookup" component={MemberLookupScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="MemberTransactions" component={MemberTransactionsScreen} />
    <Stack.Screen name="MemberListings" component={MemberListingsScreen} />
    <Stack.Screen name="MemberOrders" component={MemberOrdersScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </>
);
