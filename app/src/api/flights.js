import { useMutation, useQuery } from '@tanstack/react-query';
import { refreshAfterPayment } from './afterPayment';
import { api } from './client';
import { usePartnerOrder, usePartnerOrders } from './partnerOrders';

export const useFlights = search =>
  useQuery({
    queryKey: ['flights', search],
    queryFn: () => api.get('/flights', search),
  });

export const createBooking = fields => api.post('/bookings', fields);

export const useTrip = id => usePartnerOrder('/bookings', id);

export const useTrips = () => usePartnerOrders('/bookings');

export const useCancelTrip = id =>
  useMutation({
    mutationFn: () => api.post(`/bookings/${id}/cancel`),
    onSettled: () => refreshAfterPayment({ purpose: 'flight' }),
  });
