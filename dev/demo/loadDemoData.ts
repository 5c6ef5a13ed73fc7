import { getUsers } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { rebuildTiles } from '@/functions/src/tiles/rebuildTiles';
import { DAY_MS } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import { buildUser } from '@/test/support/builders';

import { loadDemoBoard } from './board';
import { createDemoCafes, type DemoCafe } from './cafes';
import { loadDemoHistory } from './history';
import { DEMO_LOGINS, type DemoLogin } from './logins';
import { loadDemoPromotions } from './promotions';
import { loadDemoReferrals } from './referrals';
import { type DocumentEntry, writeDocuments } from './writeDocuments';

async function createAccount(context: ServerContext, login: DemoLogin): Promise<void> {
  const { password, isAdmin, ...profile } = login;
  await context.auth.createUser({ uid: login.id, email: login.email, password });
  if (isAdmin) await context.auth.setCustomUserClaims(login.id, { admin: true });
  const user = buildUser({ ...profile, language: 'de', createdAt: context.now() - 400 * DAY_MS });
  await getUsers(context.db).doc(user.id).set(user);
}

function toDocumentEntries({ cafe, menu }: DemoCafe): DocumentEntry[] {
  return [
    [`${collectionPaths.cafes}/${cafe.id}`, cafe],
    ...menu.map((item): DocumentEntry => [
      `${collectionPaths.menuItems(cafe.id)}/${item.id}`,
      item,
    ]),
  ];
}

/** Fills an empty project. `log` receives one line per step. */
export async function loadDemoData(
  context: ServerContext,
  log: (message: string) => void,
): Promise<void> {
  const cafes = createDemoCafes(context.now());

  log(`Demo data: logins and ${cafes.length} cafés`);
  await Promise.all(Object.values(DEMO_LOGINS).map((login) => createAccount(context, login)));
  await writeDocuments(context.db, cafes.flatMap(toDocumentEntries));
  await loadDemoPromotions(context, cafes);

  log('Demo data: orders and reviews');
  await loadDemoHistory(context, cafes);
  await loadDemoBoard(context, cafes);

  log('Demo data: map tiles and referrals');
  await rebuildTiles(context.db);
  await loadDemoReferrals(context, cafes);
}
