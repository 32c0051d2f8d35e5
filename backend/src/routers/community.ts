import * as z from 'zod';
import {
  commentSchema,
  idSchema,
  newCommentSchema,
  newPostSchema,
  newReportSchema,
  pagedSchema,
  pageQuerySchema,
  postSchema,
} from '#domain';
import { NO_CONTENT, sendNoContent, type Api } from '../http/api';
import { callerOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rateLimits';
import { createComment, deleteComment, readComments } from '../services/comments';
import type { Context } from '../services/context';
import { reportPost } from '../services/moderation';
import { createPost, deletePost, readFeed, readPost, setLiked } from '../services/posts';

// In preview the community is read-only, though a member may still delete what they wrote.
const anyMember = { access: 'member' } as const;
const writing = { access: 'subscriber', rateLimit: RATE_LIMITS.writing } as const;
const params = z.object({ id: idSchema });

function postRoutes(api: Api, context: Context): void {
  api.get(
    '/posts',
    {
      config: anyMember,
      schema: {
        summary: 'The feed, newest first',
        querystring: pageQuerySchema,
        response: { 200: pagedSchema(postSchema) },
      },
    },
    (request) => readFeed(context, callerOf(request).user, request.query),
  );

  api.post(
    '/posts',
    {
      config: writing,
      schema: { summary: 'Write a post', body: newPostSchema, response: { 200: postSchema } },
    },
    (request) => createPost(context, callerOf(request).user, request.body),
  );

  api.get(
    '/posts/:id',
    { config: anyMember, schema: { summary: 'One post', params, response: { 200: postSchema } } },
    (request) => readPost(context, callerOf(request).user, request.params.id),
  );

  api.delete(
    '/posts/:id',
    {
      config: anyMember,
      schema: { summary: 'Delete a post, as its author or staff', params, response: NO_CONTENT },
    },
    async (request, reply) => {
      await deletePost(context, callerOf(request).user, request.params.id);
      return sendNoContent(reply);
    },
  );
}

function reactionRoutes(api: Api, context: Context): void {
  for (const liked of [true, false]) {
    api.route({
      method: liked ? 'PUT' : 'DELETE',
      url: '/posts/:id/like',
      config: { access: 'subscriber' },
      schema: {
        summary: liked ? 'Like a post' : 'Take a like back',
        params,
        response: { 200: postSchema },
      },
      handler: (request) => setLiked(context, callerOf(request).user, request.params.id, liked),
    });
  }

  api.post(
    '/posts/:id/reports',
    {
      config: writing,
      schema: { summary: 'Report a post', params, body: newReportSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await reportPost(context, callerOf(request).user, request.params.id, request.body.reason);
      return sendNoContent(reply);
    },
  );
}

function commentRoutes(api: Api, context: Context): void {
  api.get(
    '/posts/:id/comments',
    {
      config: anyMember,
      schema: {
        summary: "A post's comments, oldest first",
        params,
        querystring: pageQuerySchema,
        response: { 200: pagedSchema(commentSchema) },
      },
    },
    (request) => readComments(context, callerOf(request).user, request.params.id, request.query),
  );

  api.post(
    '/posts/:id/comments',
    {
      config: writing,
      schema: {
        summary: 'Comment on a post',
        params,
        body: newCommentSchema,
        response: { 200: commentSchema },
      },
    },
    (request) => createComment(context, callerOf(request).user, request.params.id, request.body),
  );

  api.delete(
    '/posts/:id/comments/:commentId',
    {
      config: anyMember,
      schema: {
        summary: 'Delete a comment, as its author or staff',
        params: params.extend({ commentId: idSchema }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { id, commentId } = request.params;
      await deleteComment(context, callerOf(request).user, id, commentId);
      return sendNoContent(reply);
    },
  );
}

export function communityRouter(api: Api, context: Context): void {
  postRoutes(api, context);
  reactionRoutes(api, context);
  commentRoutes(api, context);
}
