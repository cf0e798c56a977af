import { deleteMember, findOrCreateMember, listMembers } from '@/storage/members';
import type { Member } from '@/types/member';
import { createQueryFn } from './createQueryFn';
import { databaseApi } from './databaseApi';

const memberApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.query<Member[], void>({
      queryFn: createQueryFn(listMembers),
      providesTags: ['Member'],
    }),
    findOrCreateMember: build.mutation<string, string>({
      queryFn: createQueryFn(findOrCreateMember),
      invalidatesTags: ['Member'],
    }),
    deleteMember: build.mutation<void, string>({
      queryFn: createQueryFn(deleteMember),
      invalidatesTags: ['Member', 'Checklist', 'ChecklistList', 'Routine'],
    }),
  }),
});

export const { useListMembersQuery, useFindOrCreateMemberMutation, useDeleteMemberMutation } = memberApi;
