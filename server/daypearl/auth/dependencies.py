from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from daypearl.auth.tokens import authenticate_token
from daypearl.database import SessionDependency

BearerDependency = Annotated[
    HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="BearerToken"))
]


async def get_user_id(bearer: BearerDependency, session: SessionDependency) -> UUID:
    return await authenticate_token(session, bearer.credentials)


UserIdDependency = Annotated[UUID, Depends(get_user_id)]
