import type { Dependencies } from '../../dependencies.js';
import { mapPage, type Page } from '../../http/pagination.js';
import { listOrders } from '../orders/list-orders.js';
import type { Order } from '../orders/schemas.js';

/** Omits the delivery details: a reviewer who needs them opens that one order. */
export async function listMemberOrders(
  dependencies: Dependencies,
  input: Parameters<typeof listOrders>[1],
): Promise<Page<Order>> {
  const orders = await listOrders(dependencies, input);
  return mapPage(orders, order => ({ ...order, address: null, deliveryEmail: null }));
}
