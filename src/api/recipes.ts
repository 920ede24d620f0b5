import type { ApiClient } from './client';
import type { ReportRequest } from './generated';

export async function reportRecipe(
  client: ApiClient,
  recipeId: string,
  data: ReportRequest,
): Promise<void> {
  await client.sendRequest({ method: 'POST', url: `/recipes/${recipeId}/reports`, data });
}
