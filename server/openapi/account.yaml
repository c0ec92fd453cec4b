paths:
  /me:
    delete:
      operationId: deleteOwnAccount
      x-before-onboarding: true
      parameters:
        - name: deletePosts
          in: query
          description: Also deletes the user's posts, which otherwise remain without an author.
          schema: { type: boolean }
      responses:
        '204': { description: The account is deleted. }
  /contact:
    get:
      operationId: getContactDetails
      security: []
      responses:
        '200':
          description: How fans reach the operator.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContactDetails' } } }
components:
  schemas:
    ContactDetails:
      type: object
      properties:
        email: { type: string, description: Absent when the server has no contact address. }
