import { and, eq } from 'drizzle-orm';
import { matchSubstring } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { teams } from './tables.js';

export function listTeams({ db, org }, query) {
  return selectPage(db.select().from(teams), {
    where: and(eq(teams.orgId, org.id), matchSubstring(teams.name, query.search ?? '')),
    sortKey: { name: teams.name, id: teams.id },
    page: query,
  });
}
