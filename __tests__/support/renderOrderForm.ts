import { waitFor } from '@testing-library/react-native';
import { getRequests, mockRoute } from './mockApi';
import { getCurrentRoute, pressControl, renderApp } from './renderApp';

/** Renders the screen `routeName` for `order`, above the order's detail screen. */
export function renderOrderForm(routeName: string, order) {
  const params = { orderId: order.id };
  mockRoute(`GET /orders/${order.id}`, order);
  return renderApp(routeName, params, { previousRoutes: [{ name: 'OrderDetail', params }] });
}

/** Presses `label`, waits for the form to close, and returns the body that `route` received. */
export async function submitOrderForm(label: string, route: string) {
  mockRoute(route);
  await pressControl(label);
  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderDetail'));
  return getRequests(route)[0].body;
}
