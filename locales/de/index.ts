import { accountErrors, accountTexts } from './accounts';
import { boardTexts } from './board';
import { cafeErrors, cafeTexts } from './cafes';
import { commonErrors, commonTexts } from './common';
import { discoverErrors, discoverTexts } from './discover';
import { historyErrors, historyTexts } from './history';
import { kitTexts } from './kit';
import { orderingTexts } from './ordering';
import { orderErrors, orderTexts } from './orders';
import { promotionErrors, promotionTexts } from './promotions';
import { referralErrors, referralTexts } from './referrals';
import { statisticsErrors, statisticsTexts } from './statistics';

export const de = {
  ...accountTexts,
  ...boardTexts,
  ...cafeTexts,
  ...commonTexts,
  ...discoverTexts,
  ...historyTexts,
  ...kitTexts,
  ...orderingTexts,
  ...orderTexts,
  ...promotionTexts,
  ...referralTexts,
  ...statisticsTexts,
  errors: {
    ...accountErrors,
    ...cafeErrors,
    ...commonErrors,
    ...discoverErrors,
    ...historyErrors,
    ...orderErrors,
    ...promotionErrors,
    ...referralErrors,
    ...statisticsErrors,
  },
};
