import { Stack } from '../../navigation/stack';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditHandleScreen } from './EditHandleScreen';
import { HelpArticleScreen } from './HelpArticleScreen';
import { HelpScreen } from './HelpScreen';
import { SpendingLimitsScreen } from './SpendingLimitsScreen';
import { TopupLimitScreen } from './TopupLimitScreen';

export const accountRoutes = (
  <>
    <Stack.Screen name="EditHandle" component={EditHandleScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="SpendingLimits" component={SpendingLimitsScreen} />
    <Stack.Screen name="TopupLimit" component={TopupLimitScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const helpRoutes = (
  <>
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
  </>
);
